import { useRef, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";

import Button from "~/components/Button";
import ScrollScreen from "~/components/ScrollScreen";

import EditorExitGuard from "./EditorExitGuard";

/**
 * The frame of every editor: the fields of form, a submit button, an optional delete
 * button, and the question before changes are discarded. onSubmit(values) and
 * deletion.onDelete() return true when the editor should close.
 *
 * Layout takes the props of ScrollScreen. onInvalid(scrollView) can reveal an error.
 */
export default function EditorForm({
  form,
  submitLabel,
  submitIcon = "check",
  onSubmit,
  onInvalid,
  deletion,
  Layout = ScrollScreen,
  children,
}) {
  const [isFinished, setFinished] = useState(false);
  const { isDirty } = useFormState({ control: form.control });
  const scrollRef = useRef(null);

  function handleSubmitPress() {
    return form.handleSubmit(
      (values) => setFinished(onSubmit(values)),
      () => onInvalid?.(scrollRef.current),
    )();
  }

  return (
    <FormProvider {...form}>
      <Layout
        scrollRef={scrollRef}
        footer={
          <Button
            label={submitLabel}
            icon={submitIcon}
            onPress={handleSubmitPress}
          />
        }
      >
        {children}
        {deletion && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={deletion.label}
            isSmall
            onPress={() => setFinished(deletion.onDelete())}
          />
        )}
      </Layout>
      <EditorExitGuard hasChanges={isDirty} isFinished={isFinished} />
    </FormProvider>
  );
}
