import type { Stack } from '@/dev/stack/stack';

/** Adds up the series whose name and labels start with `yardlight_` and `seriesPrefix`. */
export async function sumMetric({ server }: Stack, seriesPrefix: string) {
  const text = await (await fetch(server.metricsUrl)).text();
  return text
    .split('\n')
    .filter((line) => line.startsWith(`yardlight_${seriesPrefix}`))
    .reduce((sum, line) => sum + Number(line.split(' ').at(-1)), 0);
}
