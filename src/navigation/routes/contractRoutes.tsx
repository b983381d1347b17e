import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type ContractParamList = {
  ManageContracts: { section: Section };
  Properties: { section: Section };
};

export const contractLinks: PathConfigMap<ContractParamList> = {};

export const contractScreens = <></>;
