import { createContext, use } from "react";

export const InViewContext = createContext(true);

/** Whether the component's screen can be seen. Bars and dialogs outside any screen always can. */
export const useIsInView = () => use(InViewContext);
