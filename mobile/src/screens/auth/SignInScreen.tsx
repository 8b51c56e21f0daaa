import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { signIn, type SignInRequest } from "../../api/generated";
import { signInSchema } from "../../components/auth/accountSchemas";
import { AuthHero } from "../../components/auth/AuthHero";
import { ExpiredSessionNotice } from "../../components/auth/ExpiredSessionNotice";
import { FailureNotice } from "../../components/auth/FailureNotice";
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEXT_FIELD } from "../../components/auth/fieldProps";
import { useAuthentication } from "../../components/auth/useAuthentication";
import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { Screen } from "../../components/common/Screen";
import { useIsPasswordResetAvailable } from "../../hooks/useIsPasswordResetAvailable";
import { useAppSelector } from "../../hooks/useStore";
import { useUser } from "../../hooks/useUser";
import type { AuthScreenProps } from "../../navigation/routes";
import { sizes, spacing } from "../../theme";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactNode {
  const isExpired = useAppSelector(state => state.auth.status === "expired");
  const storedEmail = useUser()?.authSubject;
  const isPasswordResetAvailable = useIsPasswordResetAvailable();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: isExpired && storedEmail ? storedEmail : "", password: "" },
    resetOptions: { keepDirtyValues: true },
  });
  const { sendRequest, failure, isPending, switchAccountDialog } = useAuthentication<SignInRequest>(
    (body, client) => signIn({ client, body }),
  );
  const submitForm = (): void => void handleSubmit(sendRequest)();

  return (
    <Screen contentStyle={styles.content}>
      <AuthHero hasNotice={isExpired || failure !== null} />
      {isExpired && !failure && <ExpiredSessionNotice />}
      <FailureNotice title="Sign-in failed, try again" failure={failure} />
      <FormTextField
        {...EMAIL_FIELD}
        {...NEXT_FIELD}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Sign in with account"
        isLoading={isPending}
        onPress={submitForm}
        style={styles.submitButton}
      />
      <View style={styles.links}>
        <Button
          label="Create account"
          variant="text"
          onPress={() => navigation.navigate("CreateAccount", getValues())}
        />
        {isPasswordResetAvailable && (
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
          />
        )}
      </View>
      {switchAccountDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingBottom: spacing.xs },
  submitButton: { marginTop: spacing.xs },
  // Reserves the second link's height, so that nothing moves when the server offers it.
  links: { minHeight: 2 * sizes.touchTarget },
});
