import { CommandError } from '../runtime/runCommand.js';

const MAX_PROBLEMS = 100;
const MAX_EXAMPLES = 10;
const MAX_QUOTED_LENGTH = 60;

/** The refusal of a catalogue or settings file. `problems` is a list of `{ location, message }`. */
export class InvalidFileError extends CommandError {
  constructor(problems) {
    const lines = problems.map(({ location, message }) => `- ${location}: ${message}`);
    super(['Nothing was imported.', ...lines].join('\n'));
    this.problems = problems;
  }
}

export function createFileError(message) {
  return new InvalidFileError([{ location: 'file', message }]);
}

/**
 * Collects the problems of one file. `formatLocation(path)` names the origin of the value at `path`.
 * Adding throws once the list is full, so that a file with a problem in every row is refused quickly.
 */
export function createProblemList(formatLocation) {
  const problems = [];
  function addLocatedProblem(location, message) {
    if (problems.length === MAX_PROBLEMS) {
      const overflow = { location: 'file', message: `validation stopped after ${MAX_PROBLEMS} problems` };
      throw new InvalidFileError([...problems, overflow]);
    }
    problems.push({ location, message });
  }
  return {
    formatLocation,
    addLocatedProblem,
    addProblem: (path, message) => addLocatedProblem(formatLocation(path), message),
    throwProblems() {
      if (problems.length > 0) throw new InvalidFileError(problems);
    },
  };
}

/** Formats `['zones', 0, 'name']` as `zones[0].name`. */
export function formatPath(path) {
  const text = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  return text.replace(/^\./, '') || 'file';
}

export function truncateText(text) {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text;
}

/** Formats a value from the file for a message, with control characters escaped. */
export function quoteValue(value) {
  return truncateText(typeof value === 'number' ? String(value) : JSON.stringify(value));
}

/** Joins the first of `items`, and counts the rest. */
export function formatExamples(items) {
  const remainingCount = items.length - MAX_EXAMPLES;
  return items.slice(0, MAX_EXAMPLES).join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}
