import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { changePassword, type PasswordChange } from "../../api/generated";
import { changePasswordSchema } from "../../components/auth/accountSchemas";
import { FailureNotice } from "../../components/auth/FailureNotice";
import {
  CURRENT_PASSWORD_FIELD,
  NEW_PASSWORD_FIELD,
  NEXT_FIELD,
} from "../../components/auth/fieldProps";
import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useAccountRequest } from "../../hooks/useAccountRequest";
import type { MeStackParamList, TabScreenProps } from "../../navigation/routes";

export function ChangePasswordScreen({
  navigation,
}: TabScreenProps<MeStackParamList, "ChangePassword">): ReactNode {
  const showSnackbar = useShowSnackbar();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);
  const { sendRequest, failure, isPending } = useAccountRequest<PasswordChange>({
    sendRequest: (body, client) => changePassword({ client, body }),
    onSuccess() {
      showSnackbar({ text: "Password changed" });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
    fieldErrorHandlers: {
      wrong_password: () =>
        setError("currentPassword", { message: "This isn't your current password" }),
    },
  });
  const submitForm = (): void => void handleSubmit(sendRequest)();

  return (
    <Screen
      header={<StackHeader title="Change password" />}
      footer={<Button label="Save password" isLoading={isPending} onPress={submitForm} />}>
      <FailureNotice title="Couldn't change your password" failure={failure} />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        {...NEXT_FIELD}
        control={control}
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <Notice
        icon="phone-portrait-outline"
        tone="primary"
        title="You stay signed in here"
        message="Your other phones will ask for the new password."
      />
      {discardDialog}
    </Screen>
  );
}
