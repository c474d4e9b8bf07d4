import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useHandoverActions } from "@/app/handover/useHandoverActions";
import JobBarActions from "@/app/jobs/JobBarActions";
import JobSections from "@/app/jobs/JobSections";
import { useJobActions } from "@/app/jobs/useJobActions";
import AppBar from "@/components/common/AppBar";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import JobActionFooter from "@/components/jobs/JobActionFooter";
import JobHeadline from "@/components/jobs/JobHeadline";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { jobsApi } from "@/store/jobsApi";
import { getFooterButtons } from "@/utils/jobFooterButtons";

/** The data that sections load apart from the job. */
const SECTION_TAG_TYPES = ["Application", "Attachment", "CaseDetails"];

export default function JobDetail({ job, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isHeadlinePinned = !useIsShortWindow();
  const jobActions = useJobActions(job);
  const handover = useHandoverActions(job);

  const actions = { ...jobActions.actions, ...handover.actions };
  const buttons = getFooterButtons(job).map((button) => ({ ...button, ...actions[button.name] }));
  const hasCancelRow = job.status === "assigned" && job.allowedActions.includes("cancel");

  async function handleRefresh() {
    const { isSuccess } = await onRefresh();
    // Invalidation deletes the entries that are off screen, which offline use still needs.
    if (!isSuccess) return;
    dispatch(jobsApi.util.invalidateTags(SECTION_TAG_TYPES.map((type) => ({ type, id: job.id }))));
  }

  return (
    <Screen>
      <AppBar
        title={t("jobs.detail.title")}
        onBack={navigation.goBack}
        hasTwoActions
        actions={
          <JobBarActions
            job={job}
            postAgainAction={actions.postAgain}
            handoverItems={handover.menuItems}
          />
        }
      >
        {isHeadlinePinned && <JobHeadline job={job} />}
      </AppBar>

      {/* A new role or status replaces the sections, so it also resets the scroll position. */}
      <ScrollContent
        key={`${job.role}:${job.status}`}
        onRefresh={handleRefresh}
        hasBottomInset={buttons.length === 0}
      >
        {!isHeadlinePinned && (
          <Card>
            <JobHeadline job={job} />
          </Card>
        )}
        <JobSections job={job} />
        {hasCancelRow && (
          <Card variant="list">
            <ListRow
              icon="close-circle-outline"
              title={actions.cancel.label}
              onPress={actions.cancel.onPress}
              hasChevron={false}
              isDestructive
            />
          </Card>
        )}
      </ScrollContent>

      {buttons.length > 0 && (
        <JobActionFooter buttons={buttons} autoCompleteAt={job.autoCompleteAt} />
      )}
      {jobActions.overlays}
      {handover.overlays}
    </Screen>
  );
}
