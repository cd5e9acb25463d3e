import { domainToASCII, domainToUnicode } from "node:url";

// A domain such as bücher.example has a second spelling, xn--bcher-kva.example. Both reach the same mailbox.

/** The spelling that every mail system takes. */
export const withAsciiDomain = (email: string) => respellDomain(email, domainToASCII);

/** The spelling that people read, with capitals and accents written in one way only. */
export const withUnicodeDomain = (email: string) => respellDomain(email, domainToUnicode);

function respellDomain(email: string, respell: (domain: string) => string): string {
  return email.replace(/(?<=@).*/, (domain) => {
    const hasTwoSpellings = /xn--|\P{ASCII}/iu.test(domain);
    // Node answers with nothing for a domain that cannot exist.
    return (hasTwoSpellings && respell(domain)) || domain;
  });
}
