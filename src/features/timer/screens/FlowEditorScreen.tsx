export function FlowEditorScreen() {
  return null;
}
