import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { selectCurrentUser } from "@/store/sessionSlice";
import { useUpdateMeMutation } from "@/store/usersApi";
import { buildProfileFormSchema, getProfileFormValues } from "@/utils/profileForm";

/** Returns the formik form of the user's profile. `mutationOptions` are those of `runMutation`. */
export function useProfileForm(mutationOptions) {
  const { t } = useTranslation();
  const user = useSelector(selectCurrentUser);
  const [initialValues] = useState(() => getProfileFormValues(user));
  const { runMutation } = useMutationRunner();
  const [updateMe] = useUpdateMeMutation();

  return useFormik({
    initialValues,
    validationSchema: () => buildProfileFormSchema(t),
    onSubmit: (values, form) => runMutation(() => updateMe(values), { ...mutationOptions, form }),
  });
}
