/** An expected "no", with a message that is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}
