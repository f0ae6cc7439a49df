import { ImportFlow } from "@/components/Import/ImportFlow";

export default function ImportScreen({ route }) {
  const { uri, pickedAt } = route.params;
  return <ImportFlow key={pickedAt} uri={uri} />;
}
