import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { useRuntime } from '@/hooks/useRuntime';
import type { Schemas } from '@/services/api/client';
import { radius, spacing, tones, touchTarget } from '@/theme/theme';

import { TEST_ROLES } from '../testRoles';
import { postDevRoute } from './devApi';

export function TestLogins({ onSignIn }: { onSignIn?: () => void }) {
  const { services, session } = useRuntime();

  async function signIn(role: string) {
    const body = { email: `${role}@example.com` };
    const reply = await postDevRoute<Schemas['SessionOut']>(services.apiUrl, '/sessions', body);
    if (!reply) return;
    onSignIn?.();
    await session.signOut();
    await session.startSession(reply.token, reply.user);
  }

  return (
    <Row gap="xs">
      {TEST_ROLES.map((role) => (
        <Touchable
          key={role}
          aria-label={`Sign in as the test ${role}`}
          onPress={() => void signIn(role)}
          style={styles.login}
        >
          <AppText
            variant="badge"
            color={tones.accent.color}
            numberOfLines={1}
            style={styles.label}
          >
            {role}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  login: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.tint,
  },
  label: { textTransform: 'capitalize' },
});
