import { ImportFlow } from "@/components/Import/ImportFlow";

export default function ImportScreen({ route }) {
  const { uri } = route.params;
  return <ImportFlow key={uri} uri={uri} />;
}
