import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import JobPointPreview from "@/app/map/JobPointPreview";
import ListRow from "@/components/common/ListRow";

/** The venue of `job`. With a venue point, it shows the point and opens it on the map. */
export default function JobVenueRow({ job }) {
  const navigation = useNavigation();
  const handleOpenMap = () => navigation.navigate("JobLocation", { jobId: job.id });

  return (
    <View>
      <ListRow
        icon="location-outline"
        title={job.venueName}
        subtitle={`${job.district}, ${job.city}`}
        onPress={job.venuePoint ? handleOpenMap : undefined}
      />
      <JobPointPreview job={job} onPress={handleOpenMap} />
    </View>
  );
}
