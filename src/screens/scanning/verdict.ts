/** What a scan's purpose makes of the codes in view. Null means that it has what it wanted. */
export type Verdict = null | {
  /** A refusal is `danger`. A question is `accent`, and has choices. */
  tone: 'danger' | 'accent';
  title: string;
  detail?: string;
  choices?: { label: string; choose: Judgement }[];
};

export type Judgement = () => Verdict | Promise<Verdict>;

/** For a choice that settles the matter. */
export function settledBy(action: () => void): Judgement {
  return () => {
    action();
    return null;
  };
}
