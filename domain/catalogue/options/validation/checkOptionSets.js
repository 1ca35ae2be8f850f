function* checkClashes(noun, owners, listIds) {
  const ownersById = new Map();
  for (const owner of owners) {
    for (const id of owner.options.flatMap(listIds)) {
      const firstOwner = ownersById.get(id) ?? owner;
      if (firstOwner !== owner) yield `${noun} id "${id}" is in both ${firstOwner.name} and ${owner.name}`;
      ownersById.set(id, firstOwner);
    }
  }
}

/** Yields a message for each option or choice id that two option sets, or a set and the product, share. */
export function* checkOptionSets({ options, optionSets }) {
  const owners = [
    { name: "the product's own options", options: options ?? [] },
    ...(optionSets ?? []).map((set) => ({ name: `option set "${set.id}"`, options: set.options })),
  ];
  yield* checkClashes('option', owners, (option) => option.id);
  yield* checkClashes('choice', owners, (option) => option.choices?.map((choice) => choice.id) ?? []);
}
