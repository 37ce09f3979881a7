import DatabaseZap from "lucide-react-native/icons/database-zap";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { MessageView } from "../../../components/MessageView";
import { Screen } from "../../../components/Screen";
import { getUserMessage } from "../../../core/userFacingError";

const FALLBACK_MESSAGE =
  "Nothing has been deleted. Free up some space or restart your phone, then try again. Don’t uninstall Tarmark: that would remove your rides.";

export function StorageErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <MessageView
        icon={DatabaseZap}
        title="Your rides couldn’t be opened"
        message={getUserMessage(error, FALLBACK_MESSAGE)}
      >
        <Button label="Try again" variant="primary" onPress={onRetry} />
      </MessageView>
    </Screen>
  );
}
