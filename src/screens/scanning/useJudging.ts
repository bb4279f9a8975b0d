import { useRef, useState } from 'react';
import type { NoticeProps } from '@/components';
import type { Judgement, Verdict } from './verdict';

interface Judging {
  isBusy: boolean;
  /** The standing refusal or question, ready to show. */
  notice: NoticeProps | null;
  run(judgement: Judgement): Promise<void>;
  clear(): void;
}

export function useJudging(onVerdict?: (verdict: Verdict) => void): Judging {
  const [verdict, setVerdict] = useState<Verdict>(null);
  const [isBusy, setIsBusy] = useState(false);
  const latest = useRef<Judgement | null>(null);

  async function run(judgement: Judgement): Promise<void> {
    latest.current = judgement;
    setIsBusy(true);
    const answer = await judgement();
    // On a weak signal, an earlier code's answer can come after a later one's.
    if (latest.current === judgement) {
      setIsBusy(false);
      setVerdict(answer);
      onVerdict?.(answer);
    }
  }

  function clear(): void {
    latest.current = null;
    setIsBusy(false);
    setVerdict(null);
  }

  const actions = verdict?.choices?.map(({ label, choose }) => ({
    label,
    onPress: () => run(choose),
  }));
  const notice = verdict && {
    tone: verdict.tone,
    title: verdict.title,
    detail: verdict.detail,
    actions,
  };
  return { isBusy, notice, run, clear };
}
