import { useDispatch, useSelector } from "react-redux";

import InitialsAvatar from "@/components/common/InitialsAvatar";
import ListRow from "@/components/common/ListRow";
import QueryContent from "@/components/common/QueryContent";
import SkeletonList from "@/components/common/SkeletonList";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { selectToken } from "@/store/sessionSlice";
import { signOut, startSession } from "@/store/sessionThunks";

import { useCreateDemoSessionMutation, useListDemoUsersQuery } from "./developmentApi";
import PanelSection from "./PanelSection";

export default function DemoUsersSection({ onSignedIn }) {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const query = useListDemoUsersQuery();
  const { runMutation } = useMutationRunner();
  const [createDemoSession] = useCreateDemoSessionMutation();

  async function switchUser(email) {
    if (token) await dispatch(signOut());
    const result = await createDemoSession(email);
    if (!result.error) await dispatch(startSession(result.data));
    return result;
  }

  return (
    <PanelSection title="Sign in as a demo member">
      <QueryContent query={query} skeleton={<SkeletonList variant="row" />}>
        {({ items }) =>
          items.map((user) => (
            <ListRow
              key={user.id}
              leading={<InitialsAvatar user={user} />}
              title={user.fullName}
              subtitle={user.description}
              onPress={() => runMutation(() => switchUser(user.email), { onSuccess: onSignedIn })}
              className="-my-2"
            />
          ))
        }
      </QueryContent>
    </PanelSection>
  );
}
