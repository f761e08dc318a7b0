import { spacedInviteCode } from '@agency/core/agency/invite-code';
import { planAllows } from '@agency/core/agency/subscription';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ConfirmDialog, Notice, ProgressBar, Row, Text, toast } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { SERVER_URL } from '@/services/server';
import { copyText, shareText } from '@/services/sharing';
import { isolate } from '@/utils/bidi';
import { regenerateInvite } from './endpoints';
import { QrCode } from './QrCode';

type Props = { collapsible?: boolean };

export function InviteCard({ collapsible }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { agency, canEdit } = useAgency();
  const regenerate = useWrite(regenerateInvite);
  const [asking, setAsking] = useState(false);
  const { inviteCode, seatsUsed, seatsPaid } = agency;
  if (inviteCode === undefined) return null;

  const code = spacedInviteCode(inviteCode);
  const link = `${SERVER_URL}/join?code=${inviteCode}`;
  const seats = t('invite.seats', { used: seatsUsed, count: seatsPaid });
  const paid = planAllows(agency.subscriptionState, 'paid');

  async function replaceCode(): Promise<void> {
    if (!(await regenerate.run()).ok) return;
    setAsking(false);
    toast(t('invite.replaced'));
  }

  return (
    <Card title={t('invite.title')} icon="person-add-outline" collapsible={collapsible}>
      <Text muted>{t('invite.help')}</Text>
      <View style={styles.ticket}>
        <Text selectable style={styles.code} maxFontSizeMultiplier={1.2} testID="invite-code">
          {code}
        </Text>
        <QrCode text={link} label={t('invite.qr')} size={164} />
      </View>
      <Row wrap>
        <Button
          compact
          variant="outlined"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={() => copyText(inviteCode)}
          style={styles.half}
        />
        <Button
          compact
          icon="share-outline"
          label={t('invite.share')}
          onPress={() => shareText(t('invite.message', { agency: isolate(agency.name), code, link }))}
          style={styles.half}
        />
      </Row>
      {paid && <ProgressBar value={seatsUsed / seatsPaid} label={seats} tone="violet" />}
      <Row spread wrap>
        {paid && <Text muted>{seats}</Text>}
        <Button
          compact
          variant="text"
          icon="refresh-outline"
          label={t('invite.replace')}
          disabled={!canEdit}
          onPress={() => setAsking(true)}
        />
      </Row>
      {(!paid || seatsUsed >= seatsPaid) && (
        <Notice
          tone="amber"
          message={paid ? t('invite.full') : t('invite.needsPlan')}
          action={{ label: paid ? t('invite.addSeats') : t('nav.plan'), onPress: () => router.push('/plan') }}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t('invite.replaceTitle')}
          message={t('invite.replaceHelp')}
          confirmLabel={t('invite.replace')}
          loading={regenerate.pending}
          onConfirm={replaceCode}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  code: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: 3,
    color: colors.deepest,
    writingDirection: 'ltr',
  },
  half: { flexGrow: 1 },
});
