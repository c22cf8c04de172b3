export default function createSettingsSlice({ createAction }) {
  return {
    updateSettings: createAction((data, changes) => ({
      ...data,
      settings: { ...data.settings, ...changes },
    })),
  };
}
