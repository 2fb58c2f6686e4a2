const MAX_ENTRY_COUNT = 50_000;

/** Caches a pure function of text that mostly repeats from one poll to the next. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;

    if (resultsByText.size >= MAX_ENTRY_COUNT) resultsByText.clear();
    // A substring would keep its whole XML chunk in memory.
    const textCopy = structuredClone(text);
    const result = compute(textCopy);
    resultsByText.set(textCopy, result);
    return result;
  };
}

/** Returns one shared copy for all equal texts. */
export const internText = memoizeByText((text) => text);

const parseSharedJson = memoizeByText(JSON.parse);

/** Returns one shared copy for all equal values, which saves memory and makes them fast to compare. */
export function internJsonValue<Value>(value: Value): Value {
  return parseSharedJson(JSON.stringify(value));
}
