import { createContext, use } from "react";

/** `{ id, close }` while an order is open beside a screen. */
export const OpenCardContext = createContext(null);

export const useOpenCard = () => use(OpenCardContext);

export const useOpenCardId = () => useOpenCard()?.id;
