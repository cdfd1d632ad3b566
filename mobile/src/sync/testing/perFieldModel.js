/**
 * The reference for the convergence property; it shares no code with applyMutation. Each field, and the existence of
 * an item, is a register that keeps the write with the highest time. Returns the visible `{ text, qty }` by id.
 */
export function computeExpectedItems(mutations) {
  const registersById = {};
  for (const { documentId, operation, fields, editedAt } of mutations) {
    if (!registersById[documentId] && (operation === 'update' || operation === 'delete')) continue;
    const isNew = !registersById[documentId];
    const registers = (registersById[documentId] ??= { exists: { time: 0 }, text: { time: 0 }, qty: { time: 0 } });
    const writeRegister = (name, value) => {
      if (value !== undefined && editedAt > registers[name].time) registers[name] = { value, time: editedAt };
    };
    const didExist = registers.exists.value;
    if (operation !== 'update') writeRegister('exists', operation !== 'delete');
    if (!registers.exists.value) continue;
    for (const name of ['text', 'qty']) {
      // A deletion erases the values and keeps their times.
      if (!didExist) registers[name].value = fields[name];
      if (operation !== 'restore' || isNew) writeRegister(name, fields[name]);
    }
  }
  return Object.fromEntries(
    Object.entries(registersById)
      .filter(([, { exists }]) => exists.value)
      .map(([id, { text, qty }]) => [id, { text: text.value, qty: qty.value }]),
  );
}
