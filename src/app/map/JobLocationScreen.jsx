import { useTranslation } from "react-i18next";
import { View } from "react-native";

import JobLoader from "@/app/jobs/JobLoader";
import JobPointMap from "@/app/map/JobPointMap";
import ActionFooter from "@/components/common/ActionFooter";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import ListRow from "@/components/common/ListRow";
import PillButton from "@/components/common/PillButton";
import Screen from "@/components/common/Screen";
import SkeletonList from "@/components/common/SkeletonList";
import { useServices } from "@/contexts/ServicesContext";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { formatPoint } from "@/utils/geography";
import { showErrorToast } from "@/utils/toasts";

function JobPoint({ job }) {
  const { t } = useTranslation();
  const { MapView } = useServices();

  // The owner can remove the point while this screen is open.
  if (!job.venuePoint) {
    return <EmptyState icon="map-outline" title={t("map.jobLocation.noPoint")} />;
  }
  if (!MapView) {
    const title = formatPoint(job.venuePoint);
    return <EmptyState icon="map-outline" title={title} message={t("map.jobLocation.noMap")} />;
  }
  return <JobPointMap job={job} zoom={ZOOM_LEVELS.venue} />;
}

function JobLocationActions({ job: { venueId, venueName, venuePoint }, navigation }) {
  const { t } = useTranslation();
  const { location } = useServices();

  function handleOpenMapsApp() {
    location
      .openInMapsApp(venuePoint, venueName)
      .catch(() => showErrorToast(t("map.jobLocation.noMapsApp")));
  }

  return (
    <ActionFooter>
      {venueId ? (
        <PillButton
          variant="secondary"
          label={t("map.jobLocation.showPresence")}
          onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { venueId } })}
          className="grow"
        />
      ) : null}
      <PillButton
        label={t("map.jobLocation.openMapsApp")}
        onPress={handleOpenMapsApp}
        className="grow"
      />
    </ActionFooter>
  );
}

export default function JobLocationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const appBar = <AppBar title={t("map.jobLocation.title")} onBack={navigation.goBack} />;
  const skeleton = <SkeletonList variant="row" count={1} className="px-4" />;

  return (
    <JobLoader jobId={route.params.jobId} appBar={appBar} skeleton={skeleton}>
      {(job) => (
        <Screen>
          {appBar}
          <ListRow
            icon="location-outline"
            title={job.venueName}
            subtitle={`${job.district}, ${job.city}`}
            className="bg-surface px-4"
          />
          <View className="flex-1">
            <JobPoint job={job} />
          </View>
          {job.venuePoint ? <JobLocationActions job={job} navigation={navigation} /> : null}
        </Screen>
      )}
    </JobLoader>
  );
}
