import * as fc from "fast-check";

/** Results of Math.random(). fc.double() would cluster near 0. */
export const randomValueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.nat(9999).map((value) => value / 10_000) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1 - Number.EPSILON / 2) },
);
