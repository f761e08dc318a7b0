import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

type Props<Item> = { items: readonly Item[]; children: (item: Item) => ReactElement };

/** The first few items, and more on request. */
export function ShortList<Item>({ items, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length && (
        <Button
          label={t('common.showMore')}
          variant="text"
          compact
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
