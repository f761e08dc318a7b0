import { useTranslation } from 'react-i18next';
import { useAgency } from '@/hooks/use-agency';
import { isolate } from '@/utils/bidi';

/** Gives "Covering for Ana" for the `agentId` of a creator whom the caller covers, and otherwise `null`. */
export function useCoverLabel(): (agentId: string | null | undefined) => string | null {
  const { t } = useTranslation();
  const { covering } = useAgency().agency;
  return (agentId) => {
    const absent = covering?.find((cover) => cover.agentId === agentId);
    return absent ? t('cover.coveringFor', { name: isolate(absent.displayName) }) : null;
  };
}
