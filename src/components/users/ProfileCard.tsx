import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { User } from '../../types/api';
import { AppText, Avatar, Card } from '../common';

type ProfileCardProps = { user: User };

export function ProfileCard({ user }: ProfileCardProps): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName ?? ''} size="large" />
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {user.displayName}
        </AppText>
        <AppText color="mutedText" align="center">
          {user.email ?? user.phone}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { alignSelf: 'stretch' },
});
