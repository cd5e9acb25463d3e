name: Juniper Hollow Wildlife Park
timeZone: America/Los_Angeles
address: 1 Juniper Hollow Road, Riverside County, CA
phone: (951) 555-0142
attribution: Sample map of a fictional park
notice:
  text: Juniper Hollow is a sample park. The place is made up, but the animal facts are real.
  until: 12-31
socialLinks:
  - network: Instagram
    url: https://example.com/instagram/juniperhollow
  - network: Facebook
    url: https://example.com/facebook/juniperhollow
  - network: YouTube
    url: https://example.com/youtube/juniperhollow
  - network: TikTok
    url: https://example.com/tiktok/juniperhollow
