import Banner from "~/components/Banner";
import { BASE_AWARDS } from "~/domain/alarms/calculateAlarmAward";
import getSuggestedDifficulty from "~/domain/alarms/getSuggestedDifficulty";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import useActions from "~/hooks/useActions";

export default function DifficultySuggestion({ alarm, run }) {
  const { setAlarmDifficulty } = useActions();
  const createAction = (label, difficulty) => ({
    label,
    onPress: () => setAlarmDifficulty({ alarmId: alarm.id, difficulty }),
  });
  if (alarm.difficulty !== run.difficulty) {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={`${DIFFICULTIES[alarm.difficulty].name} from now on`}
        message={`This alarm now earns ${BASE_AWARDS[alarm.difficulty]} coins.`}
        actions={[createAction("Undo", run.difficulty)]}
      />
    );
  }
  const difficulty = getSuggestedDifficulty(alarm);
  return (
    difficulty && (
      <Banner
        tone="primary"
        icon="trending-up"
        title={`${alarm.flawlessRunCount} in a row without a mistake`}
        message={`Ready for more? ${DIFFICULTIES[difficulty].name} earns ${BASE_AWARDS[difficulty]} coins.`}
        actions={[
          createAction(
            `Switch to ${DIFFICULTIES[difficulty].name}`,
            difficulty,
          ),
        ]}
      />
    )
  );
}
