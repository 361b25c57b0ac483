export default {
  dateWords: [
    'dzisiaj dzis wczoraj poniedzialek wtorek sroda czwartek piatek sobota niedziela pon wt sr czw pt',
    'sob niedz stycznia lutego marca kwietnia maja czerwca lipca sierpnia wrzesnia pazdziernika',
    'listopada grudnia sty lut kwi maj cze lip sie wrz paz lis gru',
  ],
  statusWords: [
    'przeczytano przeczytane odczytano dostarczono doreczono wyswietlono wyswietlone wyslano edytowano',
    'przekazano teraz temu minut minuty godz',
  ],
  timePrepositions: ['o do od po przed na kolo okolo'],
  shortReplies: ['no co aha tak nie hej czesc dobra sluchaj przepraszam'],
  presence: [
    'dostepn[ya]',
    'aktywn[ya] (?:a )?(?:teraz|\\d.*)',
    '(?:ostatnio )?widzian[oya].*',
    'pisze',
    '\\d+ (?:czlonkow|uczestnikow).*',
  ],
  placeholders: ['wiadomosc(?: tekstowa| signal| rcs| sms)?', '(?:napisz|wpisz|wyslij) wiadomosc'],
  notices: [
    'w pelni (?:za)?szyfrowane',
    '(?:opuscil|utworzyl)a? grupe',
    'dolaczyla? do grupy',
    'znikajace wiadomosci',
    'kod bezpieczenstwa',
    'nieodebrane polaczenie',
  ],
};
