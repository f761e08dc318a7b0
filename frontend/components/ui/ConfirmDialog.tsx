import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  children?: ReactNode;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  danger,
  loading,
  disabled,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Row wrap>
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} style={styles.choice} />
      <Button
        variant={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
        loading={loading}
        disabled={disabled}
        style={styles.choice}
      />
    </Row>
  );
  return (
    <Overlay title={title} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Overlay>
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('form.discardTitle')}
      message={t('form.discardHelp')}
      confirmLabel={t('form.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
