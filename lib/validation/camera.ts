import { z } from 'zod';

import { parseCoordinates } from '@/lib/cameras/coordinates';

const cameraNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the camera a name.')
  .max(60, 'Use at most 60 characters.');

const hostSchema = z.string().trim().min(1, 'Enter the IP address.');

/** Two empty fields mean no login. */
const loginSchema = z
  .object({ username: z.string().trim(), password: z.string() })
  .refine(({ username, password }) => username || !password, {
    path: ['username'],
    error: 'Enter the username too. It’s often “admin”.',
  })
  .transform((login) => (login.username ? login : undefined));

/** The server checks the form of the addresses. */
const rtspSourceSchema = z
  .object({
    mainUrl: z.string().trim().min(1, 'Enter the stream’s address.'),
    subUrl: z.string().trim(),
  })
  .transform((urls) => ({ type: 'rtsp' as const, ...urls }));

export const EMPTY_LOGIN = { username: '', password: '' };
export const EMPTY_RTSP_SOURCE = { mainUrl: '', subUrl: '' };

export const deviceSignInSchema = z.object({ address: hostSchema, login: loginSchema });

export const newRtspCameraSchema = z.object({
  name: cameraNameSchema,
  source: rtspSourceSchema,
  login: loginSchema,
});

export const channelSelectionSchema = z.object({
  channels: z.array(
    z.discriminatedUnion('isSelected', [
      z.object({ isSelected: z.literal(true), token: z.string(), name: cameraNameSchema }),
      z.object({ isSelected: z.literal(false), token: z.string(), name: z.string() }),
    ]),
  ),
});

/** `mode` says which of `host` and `source` is sent. */
export const cameraConnectionSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('host'), host: hostSchema, source: z.unknown(), login: loginSchema }),
  z.object({
    mode: z.literal('source'),
    host: z.unknown(),
    source: rtspSourceSchema,
    login: loginSchema,
  }),
]);

export const cameraDetailsSchema = z
  .object({
    name: cameraNameSchema,
    coordinates: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parseCoordinates(text),
        'Enter the latitude and longitude, like 41.8781, -87.6298.',
      ),
  })
  .transform(({ name, coordinates }) => ({ name, ...parseCoordinates(coordinates) }));
