// What each clip of dev/footage shows. The boxes and attributes are model-labelled.
import type { components } from '../../../lib/api/schema';

type Schemas = components['schemas'];

/** The box of an object, in fractions of the frame, at a second of the clip. */
export type Keyframe = [second: number, x: number, y: number, width: number, height: number];

export interface SceneTrack {
  objectClass: Schemas['ObjectClass'];
  color: Schemas['Color'] | null;
  behaviors: Schemas['Behavior'][];
  keyframes: [Keyframe, Keyframe, Keyframe];
}

export interface Scene {
  cameraName: string;
  footage: string;
  clipSeconds: number;
  /** When the first object appears and the last one leaves. */
  startSecond: number;
  endSecond: number;
  /** The first one is the subject of the thumbnail. */
  tracks: [SceneTrack, ...SceneTrack[]];
  /** The AI note of each event that the scene raises. */
  notes: Partial<Record<Schemas['EventType'], string>>;
  isRejected?: boolean;
}

export const WHITE_CAR: Scene = {
  cameraName: 'Front Gate',
  footage: 'front-gate-white-car.mp4',
  clipSeconds: 20,
  startSecond: 6,
  endSecond: 14,
  tracks: [
    {
      objectClass: 'car',
      color: 'white',
      behaviors: ['arriving'],
      keyframes: [
        [8, 0.127, 0.235, 0.175, 0.19],
        [10, 0.267, 0.33, 0.267, 0.265],
        [12, 0.575, 0.45, 0.415, 0.335],
      ],
    },
  ],
  notes: { vehicle: 'A white car drove up.' },
};

export const RED_CAR: Scene = {
  cameraName: 'North Lot',
  footage: 'north-lot-red-car.mp4',
  clipSeconds: 20,
  startSecond: 6,
  endSecond: 14,
  tracks: [
    {
      objectClass: 'car',
      color: 'red',
      behaviors: [],
      keyframes: [
        [8, 0.757, 0.38, 0.24, 0.2],
        [10, 0.495, 0.425, 0.293, 0.27],
        [12, 0.105, 0.52, 0.405, 0.36],
      ],
    },
  ],
  notes: { vehicle: 'A red car drove by.' },
};

export const DOCK_WORKER: Scene = {
  cameraName: 'Loading Dock',
  footage: 'loading-dock-person.mp4',
  clipSeconds: 30,
  startSecond: 6,
  endSecond: 22,
  tracks: [
    {
      objectClass: 'person',
      color: 'red',
      behaviors: ['leaving'],
      keyframes: [
        [9, 0.73, 0.54, 0.08, 0.235],
        [14, 0.413, 0.448, 0.064, 0.19],
        [19, 0.136, 0.41, 0.04, 0.19],
      ],
    },
  ],
  notes: { person: 'A person in red came into view during business hours and stayed 16 seconds.' },
};

export const TWO_INTRUDERS: Scene = {
  cameraName: 'Loading Dock',
  footage: 'loading-dock-night-two-people.mp4',
  clipSeconds: 30,
  startSecond: 7,
  endSecond: 24,
  tracks: [
    {
      objectClass: 'person',
      color: 'blue',
      behaviors: ['group', 'intrusion'],
      keyframes: [
        [10, 0.13, 0.445, 0.045, 0.19],
        [14, 0.365, 0.46, 0.035, 0.22],
        [20, 0.79, 0.615, 0.073, 0.25],
      ],
    },
    {
      objectClass: 'person',
      color: 'green',
      behaviors: ['group', 'intrusion'],
      keyframes: [
        [10, 0.068, 0.425, 0.056, 0.17],
        [14, 0.3, 0.43, 0.045, 0.185],
        [20, 0.693, 0.535, 0.04, 0.215],
      ],
    },
  ],
  notes: { intrusion: 'Two people entered the area after hours and stayed 17 seconds.' },
};

export const LOITERER: Scene = {
  cameraName: 'Back Door',
  footage: 'entrance-night-loitering.mp4',
  clipSeconds: 100,
  startSecond: 5,
  endSecond: 95,
  tracks: [
    {
      objectClass: 'person',
      color: 'black',
      behaviors: ['loitering', 'intrusion'],
      keyframes: [
        [8, 0.705, 0.47, 0.093, 0.34],
        [40, 0.513, 0.4, 0.045, 0.27],
        [90, 0.543, 0.417, 0.07, 0.296],
      ],
    },
  ],
  notes: {
    intrusion: 'A person in black entered the area after hours.',
    loitering: 'A person in black stayed for 1 minute 30 seconds after hours.',
  },
};

export const FALSE_ALARM: Scene = {
  cameraName: 'North Lot',
  footage: 'north-lot-empty.mp4',
  clipSeconds: 10,
  startSecond: 4,
  endSecond: 6,
  tracks: [
    {
      objectClass: 'person',
      color: 'green',
      behaviors: [],
      keyframes: [
        [4, 0.58, 0.15, 0.06, 0.17],
        [5, 0.58, 0.15, 0.06, 0.17],
        [6, 0.58, 0.15, 0.06, 0.17],
      ],
    },
  ],
  notes: { person: 'Something moved, but a closer look found no person.' },
  isRejected: true,
};
