import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { getFootagePath } from '@/dev/stack/paths';
import type { Schemas } from '@/lib/api/types';

export interface Picture {
  jpeg: Uint8Array<ArrayBuffer>;
  boundingBox: Schemas['BoundingBox'];
}

export interface TrackUpload {
  report: Schemas['TrackReport'];
  /** Both the crop and the frame. */
  jpeg?: Picture['jpeg'];
}

/** Frames of the demo footage: the real detector verifies the first and rejects the second. */
const PICTURE_SOURCES = {
  person: {
    footage: 'loading-dock-person.mp4',
    seconds: 14,
    boundingBox: { x: 0.41, y: 0.44, width: 0.06, height: 0.2 },
  },
  emptyLot: {
    footage: 'north-lot-empty.mp4',
    seconds: 5,
    boundingBox: { x: 0.6, y: 0.55, width: 0.06, height: 0.2 },
  },
};

/** A track that ends at the border has left, so the next one does not continue its dwell time. */
const BORDER_BOX = { x: 0, y: 0.4, width: 0.06, height: 0.2 };

export function extractPicture(subject: keyof typeof PICTURE_SOURCES): Picture {
  const { footage, seconds, boundingBox } = PICTURE_SOURCES[subject];
  const jpeg = execFileSync('ffmpeg', [
    ...['-v', 'error', '-ss', String(seconds), '-i', getFootagePath(footage)],
    ...['-frames:v', '1', '-vf', 'scale=640:-2', '-q:v', '5', '-f', 'mjpeg', '-'],
  ]);
  return { jpeg: new Uint8Array(jpeg), boundingBox };
}

/** The reports of a person's track, one for each second up to `endedAt`. The first has `picture`. */
export function buildTrack(picture: Picture, reportCount: number, endedAt = Date.now()) {
  const trackId = randomUUID();
  const getTime = (sequence: number) =>
    new Date(endedAt - (reportCount - 1 - sequence) * 1000).toISOString();
  return Array.from({ length: reportCount }, (_, sequence): TrackUpload => {
    const at = getTime(sequence);
    const snapshot = sequence === 0 ? { at, boundingBox: picture.boundingBox } : undefined;
    return {
      jpeg: snapshot && picture.jpeg,
      report: {
        trackId,
        sequence,
        objectClass: 'person',
        hasBag: false,
        startedAt: getTime(0),
        isClosed: sequence === reportCount - 1,
        aspectRatio: 16 / 9,
        points: [{ at, boundingBox: BORDER_BOX, score: 0.75 }],
        crops: snapshot ? [snapshot] : [],
        frame: snapshot,
      },
    };
  });
}

export function encodeUpload({ report, jpeg }: TrackUpload) {
  const form = new FormData();
  form.append('report', JSON.stringify(report));
  if (jpeg) {
    form.append('crop', new Blob([jpeg]));
    form.append('frame', new Blob([jpeg]));
  }
  return form;
}
