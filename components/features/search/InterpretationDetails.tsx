import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { describeUnsupportedTerms, listAnswerNotes } from '@/lib/search/answer-text';
import { listCriteriaChips } from '@/lib/search/criteria-chips';
import type { SearchInterpretation, SearchResult } from '@/lib/search/search-types';
import { MINUTE_MS } from '@/lib/time/durations';

interface InterpretationDetailsProps {
  interpretation: SearchInterpretation;
  /** Both are absent while the search runs. */
  askedAt?: number;
  results?: SearchResult[];
}

/** What was searched for, and what was not. */
export function InterpretationDetails({
  interpretation,
  askedAt,
  results = [],
}: InterpretationDetailsProps) {
  const { timeZone } = useCurrentSite();
  const now = useNow(MINUTE_MS);
  const chips = listCriteriaChips(interpretation, timeZone, askedAt ?? now, now);
  const { unsupportedTerms } = interpretation.criteria;
  return (
    <>
      <View
        accessible
        aria-label={`Searched for: ${chips.map(({ label }) => label).join('; ')}`}
        className="flex-row flex-wrap gap-1.5"
      >
        {chips.map((chip) => (
          <Badge key={chip.icon + chip.label} {...chip} />
        ))}
      </View>
      {unsupportedTerms.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={describeUnsupportedTerms(unsupportedTerms)}
          message="It may still have happened. The search used only the tags above."
        />
      )}
      {listAnswerNotes(interpretation, results).map((note) => (
        <View key={note} className="flex-row gap-1.5">
          <Icon name="info" size={16} color="muted" />
          <Text variant="caption" color="neutral" className="flex-1">
            {note}
          </Text>
        </View>
      ))}
    </>
  );
}
