import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SearchHistory } from '@/hooks/search/useSearchHistory';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { formatCount } from '@/lib/format-count';
import { formatSiteDateTime } from '@/lib/time/site-time';

import { EarlierSearchesButton } from './EarlierSearchesButton';

interface SearchHistoryButtonProps {
  history: SearchHistory;
  onSelectSearch: (searchId: string) => void;
}

/** Opens the list of past questions. Renders nothing while there are none. */
export function SearchHistoryButton({ history, onSelectSearch }: SearchHistoryButtonProps) {
  const { timeZone } = useCurrentSite();
  const offlineReason = useConnectivity().getOfflineReason('Clearing');
  const [openSheet, setOpenSheet] = useState<'list' | 'confirmation' | null>(null);
  const searches = [...(history.query.data ?? [])].reverse();
  const closeSheet = () => setOpenSheet(null);

  function selectSearch(searchId: string) {
    closeSheet();
    onSelectSearch(searchId);
  }

  return (
    <>
      {searches.length > 0 && (
        <IconButton
          icon="history"
          label="Search history"
          variant="secondary"
          onPress={() => setOpenSheet('list')}
        />
      )}
      <Sheet
        isOpen={openSheet === 'list'}
        onClose={closeSheet}
        title="Search history"
        subtitle="Only you can see your searches."
        footer={
          <>
            <Button
              label="Clear history"
              variant="dangerOutline"
              isDisabled={offlineReason !== null}
              onPress={() => setOpenSheet('confirmation')}
            />
            <DisabledReason reason={offlineReason} />
          </>
        }
      >
        <View>
          {searches.map(({ id, text, createdAt, results }) => (
            <ListRow
              key={id}
              variant="plain"
              title={text}
              subtitle={`${formatSiteDateTime(createdAt, timeZone)} · ${formatCount(results.length, 'clip')}`}
              onPress={() => selectSearch(id)}
            />
          ))}
          <EarlierSearchesButton history={history} />
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        onConfirm={() => history.clearHistory(closeSheet)}
        title="Clear your search history?"
        message="This deletes your questions about this site. Your video is kept."
        confirmLabel="Delete my searches"
        isDestructive
        isLoading={history.isClearing}
      />
    </>
  );
}
