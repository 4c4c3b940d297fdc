import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useServices } from '@/hooks/useServices';
import {
  useVideoExport,
  type ExportedVideo,
  type ExportSource,
} from '@/hooks/video/useVideoExport';
import { formatByteCount } from '@/lib/format-byte-count';
import { formatClockDuration } from '@/lib/time/durations';
import { listExportDetails } from '@/lib/video/export-details';

type ExportDetails = ReturnType<typeof listExportDetails>;

interface ExportSheetProps {
  /** Null closes the sheet. */
  source: ExportSource | null;
  cameraName: string;
  disabledReason?: string;
  onClose: () => void;
  /** Describes or edits `source`, until the download starts. */
  children: ReactNode;
}

/** Takes an owner from a choice of video, through its download, to the share sheet. */
export function ExportSheet({
  source,
  cameraName,
  disabledReason,
  onClose,
  children,
}: ExportSheetProps) {
  const site = useCurrentSite();
  const reason = useConnectivity().getOfflineReason('Saving') ?? disabledReason;
  const { video, progress, errorMessage, startExport, resetExport } = useVideoExport(cameraName);
  const sheetProps = {
    isOpen: source !== null,
    onClose() {
      resetExport();
      onClose();
    },
  };

  if (video) {
    const { file } = video;
    const details = listExportDetails({ site, cameraName }, file);
    const duration = formatClockDuration(Date.parse(file.endedAt) - Date.parse(file.startedAt));
    return (
      <Sheet
        {...sheetProps}
        title="Clip ready"
        subtitle={`${duration} · ${formatByteCount(file.byteCount)}`}
        footer={<ShareButtons video={video} details={details} />}
      >
        <Card className="gap-3 p-4">
          {details.map(({ label, value }) => (
            <View key={label} accessible>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text selectable isTabular>
                {value}
              </Text>
            </View>
          ))}
        </Card>
        <Text variant="caption" color="muted">
          Send the details with the video. The SHA-256 lets police or an insurer confirm that the
          file is unchanged.
        </Text>
      </Sheet>
    );
  }

  if (progress !== null) {
    return (
      <Sheet
        {...sheetProps}
        title="Saving clip"
        subtitle={cameraName}
        footer={<Button variant="outline" label="Cancel" onPress={resetExport} />}
      >
        <View className="gap-2 py-2">
          <Text variant="metric" isTabular>
            {Math.floor(progress * 100)}%
          </Text>
          <ProgressBar progress={progress} label="Download progress" />
          <Text color="muted">Keep Yardlight open until the download ends.</Text>
        </View>
      </Sheet>
    );
  }

  const footer = (
    <>
      <DisabledReason reason={reason} />
      <Button
        icon="download"
        label="Download"
        isDisabled={reason !== undefined}
        onPress={() => source && startExport(source)}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title="Save clip" subtitle={cameraName} footer={footer}>
      <ErrorBanner message={errorMessage} />
      {children}
    </Sheet>
  );
}

function ShareButtons({ video, details }: { video: ExportedVideo; details: ExportDetails }) {
  const { videoSharing } = useServices();
  const { mutate: share } = useMutation({
    mutationFn: (openShareSheet: () => Promise<void>) => openShareSheet(),
  });
  const text = [
    `File: ${video.fileName}`,
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
  return (
    <>
      <Button
        icon="share"
        label="Share video"
        onPress={() => share(() => videoSharing.shareVideo(video.uri, video.fileName))}
      />
      <Button
        variant="outline"
        icon="note"
        label="Share details"
        onPress={() => share(() => videoSharing.shareText(text))}
      />
    </>
  );
}
