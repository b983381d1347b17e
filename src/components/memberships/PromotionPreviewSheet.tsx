import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { PromotionPreview } from '../../utils/memberships/promotions';
import { joinDetails, joinNames } from '../../utils/text';
import { AppText, Banner, BottomSheet, Button, ListRow } from '../common';

type PromotionPreviewSheetProps = PropsWithChildren<{
  preview: PromotionPreview;
  onConfirm: () => void;
  onDismiss: () => void;
}>;

/** `children` are shown above the preview. */
export function PromotionPreviewSheet({
  preview: { classes, leavers },
  onConfirm,
  onDismiss,
  children,
}: PromotionPreviewSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const mergedNames = classes.filter(item => item.sourceNames.length > 1).map(({ name }) => name);

  return (
    <BottomSheet
      isVisible
      title={t('promotions.previewTitle')}
      footer={
        <>
          <AppText variant="caption" color="mutedText" align="center">
            {t('promotions.irreversible')}
          </AppText>
          <Button variant="accent" label={t('promotions.confirm')} onPress={onConfirm} />
        </>
      }
      onDismiss={onDismiss}
    >
      {children}
      {leavers.studentCount > 0 && (
        <Banner
          icon={GraduationCap}
          tone="warning"
          title={t('promotions.leavers', {
            count: leavers.studentCount,
            names: joinNames(leavers.sourceNames),
          })}
          message={t('promotions.leaversMessage')}
        />
      )}
      {mergedNames.length > 0 && (
        <Banner
          icon={Info}
          tone="warning"
          title={t('promotions.merged', { names: joinNames(mergedNames) })}
          message={t('promotions.mergedMessage')}
        />
      )}
      {classes.map(({ name, isNew, sourceNames, studentCount }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={
            sourceNames.every(sourceName => sourceName === name)
              ? t('promotions.unchanged')
              : joinDetails(
                  t('promotions.from', { names: joinNames(sourceNames) }),
                  isNew ? t('promotions.newClass') : null,
                )
          }
          trailing={
            <AppText variant="label">{t('classes.studentCount', { count: studentCount })}</AppText>
          }
        />
      ))}
    </BottomSheet>
  );
}
