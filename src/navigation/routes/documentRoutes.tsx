import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type DocumentParamList = {
  ManageDocuments: { section: Section };
  DocumentDetail: { documentId: string };
};

export const documentLinks: PathConfigMap<DocumentParamList> = {};

export const documentScreens = <></>;
