export type Gradient = readonly [string, string, ...string[]];

export const GRADIENTS = {
  banner: ['#7C3AED', '#4C1D95'],
  ocean: ['#0369A1', '#4338CA'],
  session: ['#0F0A1E', '#24124F', '#3A1A80'],
  orb: ['#9F67FF', '#5B4BE8', '#1CA9DD'],
} satisfies Record<string, Gradient>;
