import { NONE } from './compileRules.js';

function listRelatedChoices({ exclusions, clauseByOwner, clausesByMember }, choice, visitedClauses) {
  const related = [...exclusions[choice]];
  for (const clause of [clauseByOwner[choice], ...clausesByMember[choice]]) {
    if (clause === null || visitedClauses.has(clause)) continue;
    visitedClauses.add(clause);
    related.push(...clause.members);
    if (clause.owner !== NONE) related.push(clause.owner);
  }
  return related;
}

function findComponents(rules) {
  const visitedClauses = new Set();
  const ungrouped = new Set(rules.variables.keys());
  const groups = [];
  for (const first of ungrouped) {
    ungrouped.delete(first);
    const group = [first];
    for (const variable of group) {
      const related = rules.variables[variable].flatMap((choice) =>
        listRelatedChoices(rules, choice, visitedClauses),
      );
      for (const choice of related)
        if (ungrouped.delete(rules.variableOf[choice])) group.push(rules.variableOf[choice]);
    }
    groups.push(group);
  }
  return groups;
}

const groupsByRules = new WeakMap();

/** Returns the connected components of the variables: no rule links two variables of different groups. */
export function groupVariables(rules) {
  if (!groupsByRules.has(rules)) groupsByRules.set(rules, findComponents(rules));
  return groupsByRules.get(rules);
}
