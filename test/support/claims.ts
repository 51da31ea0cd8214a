/** A sentence's form, and the check of what it says, given its captures. */
type Claim<Facts> = [RegExp, (facts: Facts, ...said: string[]) => void];

/**
 * Holds texts against facts, a sentence at a time. A sentence of no known form
 * fails, and `unsaid` lists the forms that no text has had.
 */
export const checkerOf = <Facts>(claims: Claim<Facts>[]) => {
  const unsaid = new Set(claims.map(([form]) => form));
  const check = (text: string | null, facts: Facts) => {
    for (const sentence of text ? text.split(/(?<=\.) /) : []) {
      const claim = claims.find(([form]) => form.test(sentence));
      if (!claim) {
        throw new Error(`Nothing checks “${sentence}”`);
      }
      const [form, verify] = claim;
      unsaid.delete(form);
      verify(facts, ...(form.exec(sentence) ?? []).slice(1));
    }
  };
  return { check, unsaid };
};

/** The number in "+1,204.5 kg" or "−3%". */
export const numberIn = (text: string): number =>
  parseFloat(text.replace('−', '-').replace(/,/g, ''));

/** Runs `check` on seeds 1 to `count`, and names the one that fails. */
export const forSeeds = (
  count: number,
  check: (seed: number) => void,
): void => {
  for (let seed = 1; seed <= count; seed++) {
    try {
      check(seed);
    } catch (cause) {
      throw new Error(`Seed ${seed} fails.`, { cause });
    }
  }
};
