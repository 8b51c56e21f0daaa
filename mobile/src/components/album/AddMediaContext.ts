import { createContext, useContext } from "react";

export interface MediaTask {
  taskId: string;
  taskTitle: string;
}

export interface AddMediaFlow {
  /** True from the first sheet to the result, the system picker included. */
  isActive: boolean;
  /** The task whose file is being picked, converted or copied. */
  importingTaskId: string | null;
  start(task: MediaTask): void;
}

export const AddMediaContext = createContext<AddMediaFlow | null>(null);

export function useAddMediaFlow(): AddMediaFlow {
  const flow = useContext(AddMediaContext);
  if (!flow) throw new Error("useAddMediaFlow requires an AddMediaProvider");
  return flow;
}
