import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type ImportParamList = {
  Import: { section: Section; kind: 'accounts' | 'invoices' };
};

export const importLinks: PathConfigMap<ImportParamList> = {};

export const importScreens = <></>;
