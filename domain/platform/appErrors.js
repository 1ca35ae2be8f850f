export const APP_ERROR_LIMITS = { messageLength: 300, stackLength: 4000 };

const REDACTION = '…';
// A quoted identifier, as in "Cannot read property 'title' of null", is kept.
const QUOTED_IDENTIFIER_PATTERN = /'[a-z_$][\w$]*'/;
const VALUE_PATTERNS = [
  // The project's own messages end with the value that was received.
  /\breceived\b.*/,
  /["“].*|\B'.*/,
  // Email addresses, URLs, paths, ids, postcodes, phone numbers and amounts.
  /\S*[@/\d]\S*/,
  // The messages of the engine and of libraries are printable ASCII.
  /\S*[^ -~]\S*/,
];
const MESSAGE_PART_PATTERN = new RegExp(
  [`(${QUOTED_IDENTIFIER_PATTERN.source})`, ...VALUE_PATTERNS.map(({ source }) => source)].join('|'),
  'g',
);
const STACK_FRAME_PATTERN = /^\s*at (?:([\w$.<>?\- ]+) \()?(?:.*[/ ])?([\w.-]+:\d+:\d+)\)?$/;

/** Returns the first line of `message` without the parts that could be a customer's data. */
export function redactErrorMessage(message) {
  const [firstLine] = message.slice(0, APP_ERROR_LIMITS.messageLength).split('\n');
  return firstLine.replace(MESSAGE_PART_PATTERN, (match, identifier) => identifier ?? REDACTION);
}

/** Keeps each frame's function, file name and position. On iOS, a file's directory identifies the installation. */
export function redactErrorStack(stack) {
  return stack
    .slice(0, APP_ERROR_LIMITS.stackLength)
    .split('\n')
    .map((line) => STACK_FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .map(([, functionName, position]) =>
      functionName ? `at ${functionName} (${position})` : `at ${position}`,
    )
    .join('\n');
}
