import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { ChooseFileButton } from '../../components/imports/ChooseFileButton';
import { ColumnGuideCard } from '../../components/imports/ColumnGuideCard';
import { ImportStatusCard } from '../../components/imports/ImportStatusCard';
import { RecentImports } from '../../components/imports/RecentImports';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useShareTemplate, useUploadImport } from '../../hooks/imports/useImportMutations';
import { useRecentImports } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../../types/navigation';
import { toMegabytes } from '../../utils/files/fileSize';
import { getImportSubject } from '../../utils/imports/imports';
import { isManager } from '../../utils/memberships/memberships';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { limits } = useServerConfig();
  const target = route.params;
  const subject = getImportSubject(target);
  const recentImportsQuery = useRecentImports(target);
  const shareTemplate = useShareTemplate(target);
  const uploadImport = useUploadImport(target, importId => {
    if (navigation.isFocused()) {
      navigation.navigate('ImportDetail', { importId });
    }
  });

  if (!isManager(user, target.section)) {
    return <UnavailableScreen title={t('imports.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(`imports.subjects.${subject}.title`)}
          subtitle={t(`sections.${target.section}`)}
        />
      }
      footer={
        <ChooseFileButton
          label={t('imports.chooseFile')}
          hint={t('imports.limitsHint', {
            megabytes: toMegabytes(limits.importFileMaxBytes),
            rowCount: limits.importMaxRowCount,
          })}
          upload={uploadImport}
        />
      }
      onRefresh={recentImportsQuery.refetch}
    >
      <ImportStatusCard
        icon={FileSpreadsheet}
        tone="info"
        title={t('imports.introTitle')}
        message={t('imports.introMessage')}
      >
        <Button
          variant="text"
          icon={Download}
          label={t('imports.getTemplate')}
          isLoading={shareTemplate.isPending}
          onPress={shareTemplate.mutate}
        />
      </ImportStatusCard>
      <RecentImports
        imports={recentImportsQuery.data ?? []}
        onSelect={importId => navigation.navigate('ImportDetail', { importId })}
      />
      <ColumnGuideCard target={target} />
    </ScreenLayout>
  );
}
