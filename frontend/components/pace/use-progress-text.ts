import { monthOf } from '@agency/core/calendar/dates';
import { reachedShare, type Period } from '@agency/core/pace/display';
import { averageDailyOf } from '@agency/core/pace/pace';
import type { Creator } from '@agency/core/roster/api';
import { progressMessageOf } from '@agency/core/roster/progress-message';
import type { Language } from '@agency/core/text/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isLanguage } from '@/constants/languages';
import { useAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { loadTranslator } from '@/services/i18n';
import { formatFor } from '@/utils/format';
import { nameOf } from './pace-look';
import { useWords, type Words } from './wording';

/** An agent's creators mostly share a language, so the last choice is used again. */
const LANGUAGE_KEY = 'share-language';

function progressText({ t, format }: Words, creator: Creator, period: Period): string {
  const { number } = format;
  const { kind, aim, daysShort } = progressMessageOf(creator, period);
  // One whom no export has named goes by their ID in the app.
  const hello = t(creator.handle ? 'creators.share.hello' : 'creators.share.helloUnnamed', {
    name: nameOf(creator),
  });
  const standing = t(`creators.share.${kind}`, {
    count: creator.quietDays ?? 0,
    diamonds: number(creator.diamonds),
    date: format.day(creator.figuresThrough),
    percent: format.percent(reachedShare(creator)),
    target: number(creator.target),
    daily: number(creator.requiredDaily),
    average: number(averageDailyOf(creator)),
  });
  const tier =
    aim &&
    t(`creators.share.tier.${aim.kind}`, {
      tier: aim.tier,
      diamonds: number(aim.remaining),
      daily: number(aim.requiredDaily),
    });
  const days = daysShort && t('creators.share.days', { count: daysShort });
  return [hello, standing, tier, days].filter(Boolean).join(' ');
}

interface ProgressText {
  /** A message to the creator about their month, by default this one. In the app's language until `language` has loaded. */
  textFor: (creator: Creator, period?: Period) => string;
  language: Language;
  setLanguage: (language: Language) => void;
  state: 'ready' | 'loading' | 'unavailable';
}

export function useProgressText(): ProgressText {
  const own = useWords();
  const { today } = useAgency().agency;
  const focused = useIsFocused();
  const online = useOnline();
  const [chosen, setChosen] = useState<Language>();
  // `words` is `null` when the language could not be downloaded.
  const [loaded, setLoaded] = useState<{ language: Language; words: Words | null }>();
  const language = chosen ?? own.format.language;

  useEffect(() => {
    if (focused)
      void AsyncStorage.getItem(LANGUAGE_KEY).then((stored) => isLanguage(stored) && setChosen(stored));
  }, [focused]);
  useEffect(() => {
    if (!chosen) return undefined;
    let wanted = true;
    void loadTranslator(chosen)
      .then((t) => ({ t, format: formatFor(chosen) }))
      .catch(() => null)
      .then((words) => wanted && setLoaded({ language: chosen, words }));
    return () => {
      wanted = false;
    };
  }, [chosen, online]);

  const other = loaded?.language === language ? loaded.words : undefined;
  const words = language === own.format.language ? own : other;
  return {
    textFor: (creator, period = { month: monthOf(today), today }) =>
      progressText(words ?? own, creator, period),
    language,
    setLanguage(next) {
      setChosen(next);
      void AsyncStorage.setItem(LANGUAGE_KEY, next);
    },
    state: words ? 'ready' : words === null ? 'unavailable' : 'loading',
  };
}
