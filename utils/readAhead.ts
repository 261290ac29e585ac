/** Starts the likely next read early. A wrong guess costs one read and changes no result. */
export class ReadAhead<Question, Answer> {
  private early?: { question: string; answer: Promise<Answer> };

  constructor(private readonly ask: (question: Question) => Promise<Answer>) {}

  expect(question: Question): void {
    const answer = this.ask(question);
    // A failure counts only if the answer is wanted after all.
    answer.catch(() => undefined);
    this.early = { question: JSON.stringify(question), answer };
  }

  read(question: Question): Promise<Answer> {
    const { early } = this;
    this.early = undefined;
    return early?.question === JSON.stringify(question) ? early.answer : this.ask(question);
  }
}
