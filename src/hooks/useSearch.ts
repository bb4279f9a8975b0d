import { useEffect, useState } from 'react';

const PAUSE_MILLISECONDS = 250;

export interface Search {
  /** What the box shows. */
  text: string;
  /** What to ask the server, once typing has paused. Undefined when blank. */
  query: string | undefined;
  onChange(text: string): void;
}

/** Follows `text` once it has stopped changing, so a burst of typing sends one request. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettled(text),
      text ? PAUSE_MILLISECONDS : 0,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function useSearch(): Search {
  const [text, onChange] = useState('');
  return { text, query: useSettledText(text.trim()) || undefined, onChange };
}
