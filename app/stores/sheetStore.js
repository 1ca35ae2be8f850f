import { create } from 'zustand';

/** `sheets` maps the id of each open sheet to its props, with the top one last. It is null until a sheet opens. */
export const useSheetStore = create(() => ({ sheets: null }));

export const selectTopSheetId = ({ sheets }) => Object.keys(sheets ?? {}).at(-1);

/** Opens `sheetId` as the top sheet, or updates its `props` when it is open. */
export function setSheet(sheetId, props) {
  useSheetStore.setState(({ sheets }) => ({ sheets: { ...sheets, [sheetId]: props } }));
}

export function removeSheet(sheetId) {
  useSheetStore.setState(({ sheets: { [sheetId]: removedSheet, ...sheets } }) => ({ sheets }));
}
