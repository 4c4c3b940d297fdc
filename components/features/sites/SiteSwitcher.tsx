import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { OptionRow } from '@/components/ui/OptionRow';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSites } from '@/hooks/sites/useSites';
import type { Site } from '@/lib/api/types';
import { getArmedAppearance } from '@/lib/arming/arming-text';
import { formatCount } from '@/lib/format-count';
import { selectSite } from '@/lib/stores/site-store';

function summarizeSite({ armed, unreadAlertCount }: Site): string {
  const alerts =
    unreadAlertCount > 0 ? formatCount(unreadAlertCount, 'new alert') : 'No new alerts';
  return `${getArmedAppearance(armed).label} · ${alerts}`;
}

/** The selected site's name, which opens the list of sites. */
export function SiteSwitcher() {
  const navigation = useNavigation();
  const currentSite = useCurrentSite();
  const { data: sites = [] } = useSites();
  const [isOpen, setIsOpen] = useState(false);

  function switchSite(siteId: string) {
    setIsOpen(false);
    selectSite(siteId);
  }

  function openSiteList() {
    setIsOpen(false);
    navigation.navigate('SiteList', undefined, { pop: true });
  }

  return (
    <>
      <Pressable
        aria-label={`${currentSite.name}, switch site`}
        onPress={() => setIsOpen(true)}
        className="-my-3 max-w-full flex-row items-center gap-0.5 self-start py-3"
      >
        <Text color="neutral" numberOfLines={1} className="shrink">
          {currentSite.name}
        </Text>
        <Icon name="chevronDown" size={18} color="neutral" />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Switch site"
        footer={<Button label="All sites" variant="outline" onPress={openSiteList} />}
      >
        <View role="radiogroup" className="gap-1">
          {sites.map((site) => (
            <OptionRow
              key={site.id}
              leading={<IconDisc {...getArmedAppearance(site.armed)} size={40} />}
              title={site.name}
              subtitle={summarizeSite(site)}
              isSelected={site.id === currentSite.id}
              onPress={() => switchSite(site.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
