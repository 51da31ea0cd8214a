type Direction = 'pulled' | 'pushed';

export type Traffic = ReturnType<typeof createTraffic>;

/** Which documents sync has handled, and in what order, for Undo to go by. */
export const createTraffic = () => {
  const turns = {
    pulled: new Map<string, number>(),
    pushed: new Map<string, number>(),
  };
  let turn = 0;
  return {
    note: (direction: Direction, docId: string): void => {
      turns[direction].set(docId, ++turn);
    },
    /** Gives the function that tells whether a document was handled after now. */
    watch: () => {
      const start = turn;
      return (direction: Direction, docId: string): boolean =>
        (turns[direction].get(docId) ?? 0) > start;
    },
  };
};
