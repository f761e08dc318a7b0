import type { agencyApi } from '@agency/core/agency/api';
import type { ReplyOf } from '@agency/core/contract/endpoint';
import type { TimeZone } from '@agency/core/system/api';
import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { listRegions, listTimeZones } from './endpoints';

export type PlaceLists = ReplyOf<typeof agencyApi.listRegions> & { timeZones: TimeZone[] };

/** Loads the countries, currencies and time zones, which the server names in the user's language. */
export function Places({ children }: { children: (places: PlaceLists) => ReactNode }): ReactElement {
  const input = { query: { locale: useFormat().language } };
  const regions = useRead(listRegions, input);
  const zones = useRead(listTimeZones, input);
  return (
    <Loaded query={regions}>
      {(lists) => <Loaded query={zones}>{({ timeZones }) => children({ ...lists, timeZones })}</Loaded>}
    </Loaded>
  );
}
