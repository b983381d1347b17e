import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Touchable } from '../common';

type ProfileButtonProps = {
  displayName: string;
  onPress: () => void;
};

export function ProfileButton({ displayName, onPress }: ProfileButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('home.profile')} onPress={onPress} style={styles.button}>
      <Avatar name={displayName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
