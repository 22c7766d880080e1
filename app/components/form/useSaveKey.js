// A phone has no Ctrl+Enter.
export default function useSaveKey() {}
