import type { Membership } from '@agency/core/accounts/api';
import { INVITE_CODE_LENGTH, normaliseInviteCode } from '@agency/core/agency/invite-code';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, Column, Notice, Screen, Text, TextField } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { failureText, type Failure } from '@/services/failure';
import { refreshAccount } from '@/store/account';
import { write } from '@/store/endpoints';
import { joinAgency, previewInvite } from './endpoints';

type Invitation = { code: string; agencyName: string; membership?: Membership };

export default function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen narrow title={t('join.title')} back="/">
      <JoinSteps key={code} linked={String(code)} />
    </Screen>
  );
}

function JoinSteps({ linked }: { linked: string }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(linked);
  const [checking, setChecking] = useState(linked !== '');
  const [problem, setProblem] = useState<Failure | 'length' | null>(null);
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const code = normaliseInviteCode(typed);

  useEffect(() => {
    if (!checking) return;
    void write(previewInvite, { body: { code } }).then((outcome) => {
      setChecking(false);
      if (outcome.ok) setInvitation({ code, ...outcome.data });
      else setProblem(outcome.error);
    });
  }, [checking, code]);

  if (invitation) return <Confirmation invitation={invitation} onBack={() => setInvitation(null)} />;

  function check(): void {
    const complete = code.length === INVITE_CODE_LENGTH;
    setProblem(complete ? null : 'length');
    setChecking(complete);
  }

  function edit(text: string): void {
    // People also paste the whole link, or the message that carried it.
    setTyped(/[?&]code=([\w-]+)/.exec(text)?.[1] ?? text);
    setProblem(null);
  }

  return (
    <Card>
      <TextField
        ltr
        autoFocus={linked === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        editable={!checking}
        label={t('join.code')}
        help={t('join.help')}
        value={typed}
        error={problem === 'length' ? t('join.length') : problem ? failureText(t, problem) : undefined}
        onChangeText={edit}
        onSubmitEditing={check}
      />
      <Button label={t('common.continue')} loading={checking} onPress={check} />
    </Card>
  );
}

function Confirmation({ invitation, onBack }: { invitation: Invitation; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { run, pending, error } = useWrite(joinAgency, { quiet: true });
  const { membership } = invitation;

  async function enter({ id }: Membership): Promise<void> {
    await refreshAccount(id);
    router.replace('/today');
  }

  async function join(): Promise<void> {
    const outcome = await run({ body: { code: invitation.code } });
    if (outcome.ok) await enter(outcome.data.membership);
  }

  return (
    <Card>
      <Column style={styles.agency}>
        <Avatar name={invitation.agencyName} size={64} />
        <Text variant="section" align="center">
          {invitation.agencyName}
        </Text>
        <Text muted align="center">
          {membership ? t(`join.already.${membership.role}`) : t('join.terms')}
        </Text>
      </Column>
      {error?.code === 'agency_full' ? (
        <Notice tone="red" title={t('join.full')} message={failureText(t, error)} />
      ) : error?.code === 'agency_locked' ? (
        <Notice tone="red" title={t('join.locked')} message={t('join.lockedHelp')} />
      ) : (
        error && <Notice tone="red" message={failureText(t, error)} />
      )}
      {membership ? (
        <Button label={t('join.open')} onPress={() => enter(membership)} />
      ) : (
        <Button label={t('join.confirm')} loading={pending} onPress={join} />
      )}
      <Button variant="text" label={t('join.other')} onPress={onBack} />
    </Card>
  );
}

const styles = StyleSheet.create({
  agency: { alignItems: 'center', paddingVertical: space.md },
});
