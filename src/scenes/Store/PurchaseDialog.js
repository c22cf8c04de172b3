import ConfirmationDialog from "~/components/ConfirmationDialog";
import { getBalance } from "~/domain/wallet/wallet";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useRecordId from "~/hooks/useRecordId";
import { formatCount, formatNumber } from "~/lib/format";

import ItemTile from "./ItemTile";

const USAGE_NOTES = {
  seed: "One seed grows one goal.",
  pot: "It’s yours for every goal from now on.",
};

export default function PurchaseDialog({ item, onDismiss }) {
  const { purchaseItem, showNotice } = useActions();
  const balance = useAppStore(({ data }) => getBalance(data));
  const purchaseId = useRecordId();
  const name = `${item.name} ${item.kind}`;

  function handleConfirm() {
    onDismiss();
    if (purchaseItem({ itemId: item.id, purchaseId })) {
      showNotice({ message: `The ${name} is ready for your next goal.` });
    }
  }

  return (
    <ConfirmationDialog
      title={`Buy the ${name}?`}
      message={`It costs ${formatCount(item.price, "coin")}, which leaves you ${formatNumber(balance - item.price)}. ${USAGE_NOTES[item.kind]}`}
      confirmLabel="Buy"
      onConfirm={handleConfirm}
      onCancel={onDismiss}
    >
      <ItemTile item={item} height={180} />
    </ConfirmationDialog>
  );
}
