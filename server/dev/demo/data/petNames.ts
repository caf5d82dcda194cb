/** More names than the demo has pets, so that no two share one. */
export const PET_NAMES = `
  Bruno Mochi Luna Oreo Coco Milo Bella Simba Kopi Molly Leo Cimol Rocky Nala Tofu Max Kiki Snowy
  Boba Choco Ginger Loki Mimi Pluto Suki Teddy Yuki Ziggy Olive Pandan Remy Abu Belang Cemong Dodol
  Gembul Kunyit Manis Onde Putih Tempe Ubi Wijen Bakpao Cendol Klepon Jahe Kemiri Lemper Moka Nastar
  Pisang Roti Salak Tahu Bintang Bulan Awan Embun Pelangi Senja Guntur Badai Jalu Kumis Loreng Oyen
  Ucil Gendut Bolu Ciko Bleki Moli Popo Cici Dodo Jojo Lulu Momo Nono Pipi Titi Zuzu Archie Bailey
  Charlie Daisy Ellie Finn Gus Hazel Ivy Jasper Koda Lily Murphy Nova Oscar Penny Quincy Ruby Scout
  Toby Uno Violet Winston Xena Yoda Zoe Apollo Biscuit Cookie Duke Echo Fudge Gizmo Honey Indie Juno
  Kiwi Latte Maple Nugget Otis Peanut Quill Rusty Sunny Truffle Ursa Velvet Waffle Yoshi Zelda Alfie
  Bean Cleo Dexter Emma Felix Goldie Hugo Iris Jade Kenzo Lola Mango Nemo Opal Pepper Rex Sasha Tiger
  Ume Vanilla Willow Yuzu Zeus Amber Basil Caramel Dobby Enzo Fifi Gino Hana Izzy Jelly Kuro Lucky
  Miso Nori Odin Panda Rio Shiro Taro Udon Vito Wasabi Yogi Zara Ace Bambi Casper Dolly Ebi Foxy
  Gigi Haru Inky Jack Kuma Lexi Marble Noodle Ollie Pixel Romeo Sesame Toffee Umi Venus Whisky Yumi
  Zorro Astro Brownie Chewy Domino Espresso Flash Garfi Hachi Igloo Jinx Kai Lemon Muffin Nacho Onyx
  Pudding Rolo Smokey Tango Bagel Clover Dumpling Frodo Guava Hiro Juniper Koko Matcha Pretzel Sora
`
  .trim()
  .split(/\s+/);
